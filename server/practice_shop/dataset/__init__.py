"""The deterministic data set that every shop starts from."""
