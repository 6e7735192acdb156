"""Places a user in a body-fat band."""

import statistics
from dataclasses import dataclass
from enum import StrEnum

from loadstar.profiles.body import Body
from loadstar.profiles.models import Sex

# The shares of the weighted mean. A waist measurement tells muscle from fat, and BMI does not.
BMI_SHARE = 1
WAIST_SHARE = 2
PHOTO_SHARE = 1
# Subtracted from a photo's estimate, which reads high. It is a judgement, not a measurement.
PHOTO_BIAS_PERCENT = 8
# Subtracted from the BMI estimate, which takes an advanced lifter's muscle for fat.
ADVANCED_BIAS_PERCENT = 5


class BodyFatBand(StrEnum):
    LEAN = "lean"
    MODERATE = "moderate"
    HIGH = "high"


@dataclass(frozen=True)
class BandBounds:
    """The body-fat percentages at which the upper two bands start."""

    moderate_percent: int
    high_percent: int


BAND_BOUNDS = {
    Sex.MALE: BandBounds(15, 22),
    Sex.OTHER: BandBounds(20, 27),
    Sex.FEMALE: BandBounds(25, 32),
}
# The sex term of both equations. OTHER takes the mean.
_MALE_FACTORS = {Sex.MALE: 1, Sex.OTHER: 0.5, Sex.FEMALE: 0}


def estimate_band(
    body: Body,
    *,
    waist_cm: float | None = None,
    photo_percent: float | None = None,
    is_advanced: bool = False,
) -> BodyFatBand:
    """A photo never makes the band HIGH against the other inputs, since HIGH starts a cut."""
    bmi_percent = _estimate_from_bmi(body) - (ADVANCED_BIAS_PERCENT if is_advanced else 0)
    percents, shares = [bmi_percent], [BMI_SHARE]
    if waist_cm is not None:
        percents.append(_estimate_from_waist(body, waist_cm))
        shares.append(WAIST_SHARE)
    band = _get_band(statistics.fmean(percents, shares), body.sex)
    if photo_percent is None:
        return band

    percents.append(photo_percent - PHOTO_BIAS_PERCENT)
    shares.append(PHOTO_SHARE)
    band_with_photo = _get_band(statistics.fmean(percents, shares), body.sex)
    if band_with_photo == BodyFatBand.HIGH and band != BodyFatBand.HIGH:
        return BodyFatBand.MODERATE
    return band_with_photo


def estimate_photo_percent(body: Body, waist_to_height_ratio: float) -> float:
    """The `photo_percent` of `estimate_band`, which still includes the bias."""
    return _estimate_from_waist(body, waist_to_height_ratio * body.height_cm)


def estimate_photo_band(body: Body, waist_to_height_ratio: float) -> BodyFatBand:
    """The band from a photo alone. It is only shown, and decides nothing."""
    percent = estimate_photo_percent(body, waist_to_height_ratio)
    return _get_band(percent - PHOTO_BIAS_PERCENT, body.sex)


def _estimate_from_bmi(body: Body) -> float:
    """The Deurenberg equation."""
    return 1.2 * body.bmi + 0.23 * body.age - 10.8 * _MALE_FACTORS[body.sex] - 5.4


def _estimate_from_waist(body: Body, waist_cm: float) -> float:
    """Relative fat mass."""
    return 76 - 20 * body.height_cm / waist_cm - 12 * _MALE_FACTORS[body.sex]


def _get_band(percent: float, sex: Sex) -> BodyFatBand:
    bounds = BAND_BOUNDS[sex]
    if percent >= bounds.high_percent:
        return BodyFatBand.HIGH
    return BodyFatBand.MODERATE if percent >= bounds.moderate_percent else BodyFatBand.LEAN
