// Hermes has TextEncoder, but React Native's type declarations omit it.
declare const TextEncoder: new () => {encode: (text: string) => Uint8Array};

export const BYTE_ORDER_MARK = '\uFEFF';

export function removeByteOrderMark(text: string): string {
  return text.startsWith(BYTE_ORDER_MARK) ? text.slice(BYTE_ORDER_MARK.length) : text;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
