"""Seeded defects: policy subclasses that replace one decision each."""
