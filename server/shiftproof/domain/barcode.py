"""Comparing a scanned code with an item's expected code."""

import re

# The format of a code that was typed by hand.
MANUAL_SCAN_FORMAT = "manual"

UPC_E_FORMATS = {"upc-e", "upce", MANUAL_SCAN_FORMAT}
GTIN_FORMATS = {"ean-8", "ean-13", "upc-a", "itf-14", MANUAL_SCAN_FORMAT}
GTIN_PATTERN = re.compile(r"[0-9]{8}|[0-9]{12,14}")
UPC_E_PATTERN = re.compile(r"[01][0-9]{7}")
GTIN_LENGTH = 14


def expand_upc_e(code: str) -> str:
    """Restore the zeros that UPC-E omits. Its seventh digit says where they were."""
    mode, check_digit = code[6], code[7]
    if mode <= "2":
        return f"{code[:3]}{mode}0000{code[3:6]}{check_digit}"
    if mode == "3":
        return f"{code[:4]}00000{code[4:6]}{check_digit}"
    if mode == "4":
        return f"{code[:5]}00000{code[5]}{check_digit}"
    return f"{code[:6]}0000{mode}{check_digit}"


def list_gtins(code: str, code_format: str) -> set[str]:
    """Return the GTINs that `code` can stand for. Eight typed digits may be EAN-8 or UPC-E."""
    gtins = []
    if code_format in GTIN_FORMATS and GTIN_PATTERN.fullmatch(code):
        gtins.append(code)
    if code_format in UPC_E_FORMATS and UPC_E_PATTERN.fullmatch(code):
        gtins.append(expand_upc_e(code))
    return {gtin.zfill(GTIN_LENGTH) for gtin in gtins}


def matches_expected_code(value: str, code_format: str, expected_code: str) -> bool:
    """Retail codes compare as GTINs. Every other code must match exactly."""
    value, expected_code = value.strip(), expected_code.strip()
    shared_gtins = list_gtins(value, code_format) & list_gtins(expected_code, MANUAL_SCAN_FORMAT)
    return value == expected_code or bool(shared_gtins)
