// Runs before each backend test file. The lock library adds a key to `process`, and Jest fails if that happens
// between linking `node:process` and evaluating it.
import 'proper-lockfile';
