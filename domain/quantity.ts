/** A quantity as an integer number of thousandths: 1.5 kg is 1500. */
export type Quantity = number;

export const QUANTITY_DECIMAL_COUNT = 3;

export const ONE_UNIT: Quantity = 10 ** QUANTITY_DECIMAL_COUNT;
