"""Maps each intent to its handler."""

from loadstar.coach.answers.registry import ANSWER_HANDLERS
from loadstar.coach.context import Handler
from loadstar.coach.handlers.additions import add_exercise
from loadstar.coach.handlers.cardio import log_cardio
from loadstar.coach.handlers.constraints import state_constraint
from loadstar.coach.handlers.deloads import request_deload
from loadstar.coach.handlers.equipment import change_equipment
from loadstar.coach.handlers.injuries import report_injury, report_recovery
from loadstar.coach.handlers.life_modes import end_life_mode, start_life_mode
from loadstar.coach.handlers.meals import log_meal
from loadstar.coach.handlers.moves import move_session
from loadstar.coach.handlers.phases import change_phase
from loadstar.coach.handlers.preferences import state_preference
from loadstar.coach.handlers.prescriptions import change_prescription
from loadstar.coach.handlers.recall import delete_memory, list_memory
from loadstar.coach.handlers.removals import remove_exercise
from loadstar.coach.handlers.schedule import change_schedule
from loadstar.coach.handlers.sessions import shorten_session, skip_session
from loadstar.coach.handlers.swaps import swap_exercise
from loadstar.coach.handlers.volume import change_volume
from loadstar.coach.handlers.weigh_ins import log_weight
from loadstar.coach.handlers.workout_logs import log_sets
from loadstar.coach.interpretation.types import Intent

HANDLERS: dict[Intent, Handler] = {
    Intent.REMOVE_EXERCISE: remove_exercise,
    Intent.SWAP_EXERCISE: swap_exercise,
    Intent.ADD_EXERCISE: add_exercise,
    Intent.CHANGE_PRESCRIPTION: change_prescription,
    Intent.CHANGE_VOLUME: change_volume,
    Intent.SHORTEN_SESSION: shorten_session,
    Intent.MOVE_SESSION: move_session,
    Intent.SKIP_SESSION: skip_session,
    Intent.CHANGE_SCHEDULE: change_schedule,
    Intent.CHANGE_EQUIPMENT: change_equipment,
    Intent.REQUEST_DELOAD: request_deload,
    Intent.START_LIFE_MODE: start_life_mode,
    Intent.END_LIFE_MODE: end_life_mode,
    Intent.CHANGE_PHASE: change_phase,
    Intent.LOG_CARDIO: log_cardio,
    Intent.LOG_SETS: log_sets,
    Intent.LOG_MEAL: log_meal,
    Intent.LOG_WEIGHT: log_weight,
    Intent.REPORT_INJURY: report_injury,
    Intent.REPORT_RECOVERY: report_recovery,
    Intent.STATE_PREFERENCE: state_preference,
    Intent.STATE_CONSTRAINT: state_constraint,
    Intent.DELETE_MEMORY: delete_memory,
    Intent.LIST_MEMORY: list_memory,
    **ANSWER_HANDLERS,
}
