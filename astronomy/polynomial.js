/** Horner's method. `coefficients` start with the constant term. */
export function evaluatePolynomial(coefficients, x) {
  let sum = 0
  for (let power = coefficients.length - 1; power >= 0; power--) sum = sum * x + coefficients[power]
  return sum
}
