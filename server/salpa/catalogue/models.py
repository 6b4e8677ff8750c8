"""Tables of the catalogue domain."""
