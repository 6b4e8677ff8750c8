"""Italian and English terms, as regular expressions over the output of `normalize_description`."""
