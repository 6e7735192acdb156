"""The table of remembered exercise matches."""

from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import UserId
from loadstar.core.database import Base


class ExerciseMatch(Base):
    """The exercise under which a name from the user's files was last imported."""

    __tablename__ = "exercise_matches"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # The name, case-folded.
    name_key: Mapped[str] = mapped_column(primary_key=True)
    exercise_id: Mapped[str]
