// Prints the accuracy figures of docs/astronomy.md. Run with `npm run accuracy`.
import { ACCURACY_CHECKS, computeMaxError, DE421_ROWS } from '../tests/astronomyErrors'

console.table(
  ACCURACY_CHECKS.map((check) => ({
    quantity: check.quantity,
    caseCount: check.inputs.length,
    maxError: Number(computeMaxError(check).toPrecision(2)),
    limit: check.limit,
    unit: check.unit,
  }))
)

const matchCount = DE421_ROWS.filter(
  ({ evening, category }) => evening.category === category
).length
console.log(`Same category as DE421 on ${matchCount} of ${DE421_ROWS.length} evenings`)
