"""Create the tables of Celery's PostgreSQL transport.

The transport would create them on first use, which fails in all but one of the processes that
start at the same moment.
"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("""
        CREATE SEQUENCE IF NOT EXISTS queue_id_sequence;
        CREATE SEQUENCE IF NOT EXISTS message_id_sequence AS integer CYCLE;
        CREATE TABLE IF NOT EXISTS kombu_queue (id integer PRIMARY KEY, name varchar(200) UNIQUE);
        CREATE TABLE IF NOT EXISTS kombu_message (
            id integer PRIMARY KEY,
            visible boolean,
            timestamp timestamp,
            payload text NOT NULL,
            version smallint NOT NULL,
            queue_id integer REFERENCES kombu_queue
        );
        CREATE INDEX IF NOT EXISTS ix_kombu_message_next ON kombu_message (timestamp, id)
            WHERE visible;
        INSERT INTO kombu_queue VALUES (nextval('queue_id_sequence'), 'celery') ON CONFLICT DO NOTHING
    """)


def downgrade() -> None:
    op.execute("DROP TABLE kombu_message, kombu_queue")
    op.execute("DROP SEQUENCE queue_id_sequence, message_id_sequence")
