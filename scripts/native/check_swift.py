"""Exits with an error if one of the Swift files named in the arguments has a syntax error."""

import sys
from pathlib import Path

import tree_sitter_swift
from tree_sitter import Language, Parser

parser = Parser(Language(tree_sitter_swift.language()))
paths = sys.argv[1:]
invalid_paths = [path for path in paths if parser.parse(Path(path).read_bytes()).root_node.has_error]
if invalid_paths:
    sys.exit(f"Swift syntax errors in: {', '.join(invalid_paths)}")
print(f"Swift: {len(paths)} files have no syntax errors")
