import { createHash } from 'node:crypto';

export interface Random {
  /** Returns true with the given probability, from 0 to 1. */
  nextBoolean(probability: number): boolean;
  /** Both bounds are included. */
  nextInteger(min: number, max: number): number;
  nextElement<Element>(elements: readonly Element[]): Element;
}

/** Returns the same sequence for the same seed, so that every load produces the same history. */
export function createRandom(...seed: (string | number)[]): Random {
  let counter = 0;

  function nextFraction(): number {
    counter += 1;
    const digest = createHash('sha256')
      .update([...seed, counter].join(':'))
      .digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextBoolean: probability => nextFraction() < probability,
    nextInteger,
    nextElement: elements =>
      elements[nextInteger(0, elements.length - 1)] as (typeof elements)[number],
  };
}
