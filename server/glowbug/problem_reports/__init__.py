"""Reports of faults in tasks and questions, for content editors."""
