/** The part of a tariff description that names what it leaves out: "Cheese, other than paneer". */
export const EXCLUSION =
  /\[\s?(?:other than|except|excluding)[^\]]*|\(\s?(?:other than|except|excluding)[^)]*|\b(?:other than|except|excluding)\b[^;\n]*/gi
