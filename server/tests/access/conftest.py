import pytest

from tests.support.accounts import create_email_address, register_user


@pytest.fixture
def email():
    return create_email_address()


@pytest.fixture
def tokens(client, email):
    return register_user(client, email=email).json()
