import pytest

from tests.support.runs import prepare_run
from tests.support.templates import create_item, create_template


@pytest.fixture
def template(tenant):
    """One critical reading, which passes from 0 to 5."""
    item = create_item(label="Dairy fridge", kind="number", critical=True, min=0, max=5, unit="°C")
    return create_template(tenant.admin, [item])


@pytest.fixture
def run(tenant, template):
    return prepare_run(tenant.worker, template)


@pytest.fixture
def colleague_run(tenant, template):
    return prepare_run(tenant.colleague, template)
