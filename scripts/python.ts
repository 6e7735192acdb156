// Runs a Python module in the server's environment: `tsx scripts/python.ts MODULE [ARGUMENTS]`.
import { runPythonModule } from './serverPython';

process.exitCode = runPythonModule(process.argv.slice(2));
