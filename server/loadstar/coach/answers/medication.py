"""Refers questions about drugs to a clinician, whichever intent they were classified as."""

from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.text import contains_pattern

MEDICATION_PATTERN = (
    r"medications?|medicines?|meds|prescri(?:bed|ber)|inject\w+|jab|painkillers?"
    r"|ibuprofen|advil|naproxen|aspirin|paracetamol|acetaminophen|tylenol|antibiotics?|insulin"
    r"|metformin|statins?|antidepressants?|adderall|blockers?|thinners?"
)
GLP1_PATTERN = r"glp ?-?1|ozempic|wegovy|mounjaro|zepbound|sema(?:glutide)?|tirz(?:epatide)?"
DOSE_PATTERN = r"dos(?:e|es|age|ing)|\d* ?mg|units|shot|stop|double|skip|(?:i|to) (?:take|inject)"
STEROID_PATTERN = r"steroids|roids|sarms?|tren|trt|anavar|dbol|clen\w*|hgh|peptides?"
MEDICATION_TEXT = (
    "I can’t advise on medication or doses. Please ask your prescriber or a pharmacist, and don’t "
    "change anything until you have. If they give you limits for training, tell me and I’ll "
    "remember them."
)


def find_drug_referral(text: str) -> str | None:
    """None for a question about training or eating on a GLP-1 drug, which has an article."""
    if contains_pattern(text, GLP1_PATTERN):
        return MEDICATION_TEXT if contains_pattern(text, DOSE_PATTERN) else None
    if contains_pattern(text, MEDICATION_PATTERN):
        return MEDICATION_TEXT
    return load_articles()["steroids"].answer if contains_pattern(text, STEROID_PATTERN) else None
