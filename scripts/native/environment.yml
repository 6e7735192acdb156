# The tools of `npm run check:native`.
name: loadstar-native
channels:
  - conda-forge
  - nodefaults
dependencies:
  - kotlin=2.3.20
  - ktlint=1.8.0
  - tree_sitter
  - tree-sitter-swift
