"""Tables of the favourites domain."""
