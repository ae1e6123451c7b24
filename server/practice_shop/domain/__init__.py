"""The shop's correct behaviour, independent of any protocol and of storage."""
