"""Makes every phone download its store again: `python -m vitrine.rotate_epochs`.

Run it after restoring a backup. The restored database reuses revisions that phones have already
seen, so their cursors would skip changes.
"""

from sqlalchemy import func, update

from vitrine.config import DatabaseSettings
from vitrine.database import create_database_engine
from vitrine.stores.models import StoreRow

if __name__ == "__main__":
    engine = create_database_engine(DatabaseSettings().database_url)
    with engine.begin() as connection:
        result = connection.execute(update(StoreRow).values(epoch=func.gen_random_uuid()))
    print(f"Stores with a new epoch: {result.rowcount}")
