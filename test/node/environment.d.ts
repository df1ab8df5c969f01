// Expo's types make every variable `any`, in Node's code too.
declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
}
