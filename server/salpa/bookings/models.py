"""Tables of the bookings domain."""
