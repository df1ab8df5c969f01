import type { Reading } from '../../fixes/reading';
import type { Time } from '../values/times';

export type FileReading = Reading & Time;

/** Takes what a format finds in one file. */
export interface Sink {
  /** @param track Tells apart the devices or recordings within the file. */
  add(reading: FileReading, track?: string): void;
  /** For a long line, whose readings are made later and a few at a time. */
  addEach(count: number, make: (index: number) => FileReading, track?: string): void;
  /** Marks the readings of the file's unnamed track that lie strictly between two times as a flight. */
  flight(from: number | null, to: number | null): void;
}

/** Takes one file's bytes, piece by piece. Both calls throw an `InputError` that names what is wrong with it. */
export interface Parser {
  write(bytes: Uint8Array): void;
  /** Gives the name of the format that was found. */
  end(): string;
}

/** Gives a parser if the file's first few thousand characters are of this format. */
export type TextFormat = (head: string, sink: Sink) => Parser | null;

/** Names come in lower case and without their namespace prefix. */
export interface XmlReader {
  open(name: string, attributes: Record<string, string>): void;
  close(name: string, text: string, parent: string | undefined): void;
}

export interface XmlFormat {
  name: string;
  root: string;
  reader(sink: Sink): XmlReader;
}

/** Part of a JSON file. Nothing in it can be trusted to be there, or to have the type that it should. */
export type Json = { readonly [key: string]: Json | undefined };

/** An entry is an object in a list at the top of the file, or the top object itself. */
export interface JsonFormat {
  name: string;
  /** @param list The key of the list that holds the entry, where it has one. */
  recognises(entry: Json, list: string | null): boolean;
  /** @param index Counts the entries of the file. */
  read(entry: Json, sink: Sink, index: number): void;
}

/** The items of what should be a list. */
export const itemsOf = (value: Json | undefined): readonly (Json | undefined)[] =>
  Array.isArray(value) ? value : [];
