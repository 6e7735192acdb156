"""Refers questions about drugs to a clinician, whichever intent they were classified as."""

from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.keywords import contains_pattern

DOSE_TIMING_PATTERN = r"(?:can|should) i (?:take|do|skip|delay|move) my (?:shot|jab|injection)"
MEDICATION_PATTERN = (
    r"medications?|medicines?|meds|prescri(?:bed|ber)|inject\w+|jab|painkillers?"
    r"|ibuprofen|advil|naproxen|aspirin|paracetamol|acetaminophen|tylenol|antibiotics?|insulin"
    r"|metformin|statins?|antidepressants?|adderall|blockers?|thinners?"
    rf"|{DOSE_TIMING_PATTERN}"
)
GLP1_PATTERN = (
    r"glp ?-?1|ozempic|wegovy|mounjaro|zepbound|sema(?:glutide)?|tirz(?:epatide)?"
    r"|weight loss (?:jab|injection)s?"
)
DOSE_PATTERN = rf"dos(?:e|es|age|ing)|\d* ?mg|{DOSE_TIMING_PATTERN}"
# These ask about a dose only beside the name of a drug.
REGIMEN_PATTERN = r"units|shot|stop|double|skip|(?:i|to) (?:take|inject)"
STEROID_PATTERN = r"steroids|roids|sarms?|tren|trt|anavar|dbol|clen\w*|hgh|peptides?"
MEDICATION_TEXT = (
    "I can’t advise on medication or doses. Your prescriber or a pharmacist can, so ask them "
    "before you start, stop or change anything, and today if it’s making you unwell. If they give "
    "you limits for training, tell me and I’ll remember them."
)


def find_drug_referral(text: str) -> str | None:
    """None for a question about training or eating on a GLP-1 drug, which has an article."""
    if contains_pattern(text, GLP1_PATTERN):
        is_about_dose = contains_pattern(text, f"{DOSE_PATTERN}|{REGIMEN_PATTERN}")
        return MEDICATION_TEXT if is_about_dose else None
    if contains_pattern(text, MEDICATION_PATTERN):
        return MEDICATION_TEXT
    return load_articles()["steroids"].answer if contains_pattern(text, STEROID_PATTERN) else None
