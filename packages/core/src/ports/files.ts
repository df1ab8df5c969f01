/** Bytes that are read piece by piece, since a location history can outweigh the device's memory. */
export interface ReadableFile {
  readonly name: string;
  readonly size: number;
  /** Gives fewer bytes than asked for only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickedFile extends ReadableFile {
  /** Lets go of the file, and deletes any copy that picking it made. Safe to repeat. */
  close(): Promise<void>;
}

export interface Files {
  /** Lets the user choose any number of files of any type. Gives none if they cancel. */
  pick(): Promise<PickedFile[]>;
}
