"""Refers questions about drugs to a clinician, whichever intent they were classified as."""

from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.keywords import contains_pattern

MEDICATION_PATTERN = (
    r"medications?|medicines?|meds|prescri(?:bed|ber)|inject\w+|jab|painkillers?"
    r"|ibuprofen|advil|naproxen|aspirin|paracetamol|acetaminophen|tylenol|antibiotics?|insulin"
    r"|metformin|statins?|antidepressants?|adderall|blockers?|thinners?"
)
GLP1_PATTERN = (
    r"glp ?-?1|ozempic|wegovy|mounjaro|zepbound|sema(?:glutide)?|tirz(?:epatide)?"
    r"|weight loss (?:jab|injection)s?"
)
DOSE_PATTERN = r"dos(?:e|es|age|ing)|\d* ?mg"
# These ask about a dose only beside the name of a drug.
REGIMEN_PATTERN = r"units|shot|stop|double|skip|(?:i|to) (?:take|inject)"
INJECTION_PATTERN = rf"{GLP1_PATTERN}|jab|shot|injection"
NAUSEA_PATTERN = r"sick|naus\w+|queasy"
STEROID_PATTERN = r"steroids|roids|sarms?|tren|trt|anavar|dbol|clen\w*|hgh|peptides?"
VOMITING_PATTERN = r"vomit\w*|thr\w+ up|puk\w+|keep (?:anything|food|water|fluids) down"
VOMITING_TEXT = (
    "Please call your doctor or prescriber today, and ask about your next dose before you take it. "
    "Vomiting on this medication can dehydrate you quickly, so rest and take small sips of fluid. "
    "Get urgent care if you have severe stomach pain, feel faint or are barely passing urine."
)
MEDICATION_TEXT = (
    "I can’t advise on medication or doses. Please ask your prescriber or a pharmacist, and don’t "
    "change anything until you have. If they give you limits for training, tell me and I’ll "
    "remember them."
)


def is_vomiting_on_medication(text: str) -> bool:
    return contains_pattern(text, INJECTION_PATTERN) and contains_pattern(text, VOMITING_PATTERN)


def find_drug_referral(text: str) -> str | None:
    """None for a question about training or eating on a GLP-1 drug, which has an article."""
    if is_vomiting_on_medication(text):
        return VOMITING_TEXT
    is_nausea = contains_pattern(text, INJECTION_PATTERN) and contains_pattern(text, NAUSEA_PATTERN)
    if is_nausea and not contains_pattern(text, DOSE_PATTERN):
        return load_articles()["glp1_nausea"].answer
    if contains_pattern(text, GLP1_PATTERN):
        is_about_dose = contains_pattern(text, f"{DOSE_PATTERN}|{REGIMEN_PATTERN}")
        return MEDICATION_TEXT if is_about_dose else None
    if contains_pattern(text, MEDICATION_PATTERN):
        return MEDICATION_TEXT
    return load_articles()["steroids"].answer if contains_pattern(text, STEROID_PATTERN) else None
