/** The part of saxen that we use. It ships no types. */
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      run: (name: string, attributes: () => Record<string, string>) => void,
    ): this;
    on(event: 'closeTag' | 'text' | 'cdata', run: (nameOrText: string) => void): this;
    on(event: 'error', run: (error: Error) => void): this;
    write(xml: string): this;
    end(): Error | null;
  }

  export function decode(text: string): string;
}
