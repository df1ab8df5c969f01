import { proxy, ref } from 'valtio';

export interface Prompt {
  question: string;
  answers: { label: string; choose(): void }[];
}

/** The system's questions that wait for an answer, the first of which is showing. */
export const prompts = proxy<Prompt[]>([]);

/** Resolves to the value of the answer that the user picks. */
export function ask<T>(question: string, answers: Record<string, T>): Promise<T> {
  return new Promise((resolve) => {
    const choose = (value: T): void => {
      prompts.shift();
      resolve(value);
    };
    const choices = Object.entries(answers).map(([label, value]) => ({ label, choose: () => choose(value) }));
    prompts.push(ref({ question, answers: choices }));
  });
}
