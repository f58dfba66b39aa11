"""The state of every site that a manager covers, on each site's own date."""
