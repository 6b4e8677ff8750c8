"""Generates the illustrations of the demo catalogue and the images bundled with the app."""
