"""The error that the engine raises."""

from loadstar.core.errors import InvalidInputError


class PlanError(InvalidInputError):
    """A plan cannot be built or changed as requested."""

    code = "invalid_plan_change"
