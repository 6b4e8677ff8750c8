"""What the resizing process refuses. An API worker reads this without importing Pillow."""

MAX_PIXEL_COUNT = 52_000_000
UNSUPPORTED_IMAGE_EXIT_CODE = 3
OVERSIZED_IMAGE_EXIT_CODE = 4
