"""Reads CSV and XLSX files into rows of cells. The app decides what the columns mean."""
