"""Works out what Phase Setup recommends, and what each goal would do."""

import datetime as dt
import uuid
from dataclasses import dataclass

from sqlalchemy.orm import Session

from loadstar.exercises.types import Experience
from loadstar.media.progress_photos.queries import find_estimate_photo
from loadstar.nutrition.targets.rules import DailyTargets
from loadstar.nutrition.targets.service import build_targets, calculate_carried_tdee
from loadstar.phases import texts
from loadstar.phases.emphasis import preview_emphasis
from loadstar.phases.measurements import load_tdee_estimate, load_weights
from loadstar.phases.queries import list_phases, load_strength_trend
from loadstar.phases.rules import direction
from loadstar.phases.rules.body_fat import (
    BAND_BOUNDS,
    BodyFatBand,
    estimate_band,
    estimate_photo_percent,
)
from loadstar.phases.rules.goals import (
    EnergyPlan,
    Limit,
    PhaseGoal,
    calculate_target_kcal,
    find_limit,
    plan_energy,
)
from loadstar.phases.rules.pace import calculate_rate
from loadstar.phases.schemas import (
    GoalOption,
    GoalPlan,
    ReasonTopic,
    SetupReason,
    SetupRecommendation,
    SetupRequest,
    SetupResponse,
)
from loadstar.profiles.body import Body
from loadstar.profiles.models import Profile
from loadstar.profiles.service import build_body
from loadstar.training.engine.state import PlanState


@dataclass(frozen=True)
class Assessment:
    profile: Profile
    body: Body
    tdee_kcal: int
    missing_weigh_in_count: int
    has_weighed_in_today: bool
    estimated_band: BodyFatBand
    band_photo_id: uuid.UUID | None
    evidence: direction.Evidence
    # Holds only the goals that are unavailable.
    limits: dict[PhaseGoal, Limit]

    def recommend_goal(self) -> direction.Recommendation:
        return direction.recommend_goal(self.evidence, self.limits)

    def plan_goal(self, goal: PhaseGoal) -> tuple[EnergyPlan, DailyTargets]:
        energy = plan_energy(goal, self.body, self.tdee_kcal)
        kcal = calculate_target_kcal(self.tdee_kcal, energy.offset_kcal, self.body.sex)
        return energy, build_targets(self.profile, kcal, self.body.weight_kg)


def assess_user(db: Session, profile: Profile, request: SetupRequest, today: dt.date) -> Assessment:
    body = build_body(profile, today)
    tdee_kcal = load_tdee_estimate(db, profile, today) or calculate_carried_tdee(db, profile, today)
    weights = load_weights(db, profile.user_id, today)
    rate = calculate_rate(weights, today)
    photo = find_estimate_photo(db, profile.user_id, today)
    ratio = photo.waist_to_height_ratio if photo else None
    photo_percent = estimate_photo_percent(body, ratio) if ratio else None
    estimated_band = estimate_band(
        body,
        waist_cm=request.waist_cm,
        photo_percent=photo_percent,
        is_advanced=profile.experience == Experience.ADVANCED,
    )
    weigh_in_count = direction.count_setup_weigh_ins(weights, today)
    return Assessment(
        profile=profile,
        body=body,
        tdee_kcal=tdee_kcal,
        missing_weigh_in_count=max(0, direction.SETUP_WEIGH_IN_COUNT - weigh_in_count),
        has_weighed_in_today=today in weights,
        estimated_band=estimated_band,
        band_photo_id=photo.id if photo else None,
        evidence=direction.Evidence(
            band=request.body_fat_band or estimated_band,
            rate_percent=rate.percent if rate and not rate.is_early_estimate else None,
            strength=load_strength_trend(db, profile.user_id, today),
            is_diet_break_due=any(
                direction.is_diet_break_due(phase.start_date, phase.end_date or today, today)
                for phase in list_phases(db, profile.user_id)
                if phase.goal == PhaseGoal.CUT
            ),
        ),
        limits={
            goal: limit
            for goal in PhaseGoal
            if (limit := find_limit(goal, body, tdee_kcal, is_glp1_mode=profile.is_glp1_mode))
        },
    )


def build_setup(assessment: Assessment, state: PlanState) -> SetupResponse:
    return SetupResponse(
        required_weigh_in_count=direction.SETUP_WEIGH_IN_COUNT,
        missing_weigh_in_count=assessment.missing_weigh_in_count,
        has_weighed_in_today=assessment.has_weighed_in_today,
        estimated_band=assessment.estimated_band if assessment.body.is_adult else None,
        band_photo_id=assessment.band_photo_id,
        band_bounds=BAND_BOUNDS[assessment.body.sex],
        recommendation=None
        if assessment.missing_weigh_in_count
        else _build_recommendation(assessment, state),
    )


def _build_recommendation(assessment: Assessment, state: PlanState) -> SetupRecommendation:
    recommendation, evidence = assessment.recommend_goal(), assessment.evidence
    reasons = {
        ReasonTopic.BODY_FAT: texts.BAND_TEXTS[evidence.band],
        ReasonTopic.WEIGHT: texts.describe_weight_trend(evidence.rate_percent),
        ReasonTopic.STRENGTH: texts.STRENGTH_TEXTS[evidence.strength],
    }
    if not assessment.body.is_adult:
        del reasons[ReasonTopic.BODY_FAT]
    return SetupRecommendation(
        goal=recommendation.goal,
        text=texts.describe_cause(recommendation.cause),
        reasons=[SetupReason(topic=topic, text=text) for topic, text in reasons.items()],
        options=[_build_option(assessment, state, goal) for goal in PhaseGoal],
    )


def _build_option(assessment: Assessment, state: PlanState, goal: PhaseGoal) -> GoalOption:
    if limit := assessment.limits.get(goal):
        return GoalOption(goal=goal, plan=None, limit_text=texts.LIMIT_TEXTS[limit])
    energy, targets = assessment.plan_goal(goal)
    plan = GoalPlan(
        targets=targets,
        target_rate_percent=energy.target_rate_percent,
        emphasis_text=texts.EMPHASIS_TEXTS[goal],
        comparison=preview_emphasis(state, goal),
    )
    return GoalOption(goal=goal, plan=plan, limit_text=None)
