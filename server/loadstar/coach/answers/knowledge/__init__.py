"""The knowledge base and its search."""
