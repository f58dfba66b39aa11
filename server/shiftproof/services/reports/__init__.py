"""Reports on the checklists of chosen sites over a period."""
