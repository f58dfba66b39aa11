import pytest
from celery import Celery
from sqlalchemy import text

from shiftproof.jobs.broker import create_broker_tables, purge_broker_messages


@pytest.mark.filterwarnings("ignore:The ``noload`` loader strategy")
def test_purge_deletes_only_consumed_broker_messages(session, job_settings):
    celery = Celery(broker=f"sqla+{job_settings.database_url}", set_as_current=False)
    create_broker_tables(session, celery)
    with celery.connection_for_write() as connection:
        queue = connection.SimpleQueue("celery")
        queue.put("consumed")
        queue.put("waiting")
        queue.get_nowait().ack()
        queue.channel.session.close()

    purge_broker_messages(session, job_settings)

    assert session.scalars(text("SELECT visible FROM kombu_message")).all() == [True]
