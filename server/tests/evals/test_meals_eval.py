import json

from evals.meals import format_report, main
from loadstar.nutrition.meals.entries import Nutrients


def test_output_has_the_nutrients_of_each_row(tmp_path):
    input_path, output_path = tmp_path / "input.csv", tmp_path / "output.jsonl"
    input_path.write_text("text\n100g olive oil\nzorblax\n")

    main([str(input_path), "--output", str(output_path)])

    assert [json.loads(line) for line in output_path.read_text().splitlines()] == [
        {"kcal": 900, "protein_g": 0, "carbs_g": 0, "fat_g": 100},
        {"kcal": 0, "protein_g": 0, "carbs_g": 0, "fat_g": 0},
    ]


def test_carbohydrate_tolerance_is_inclusive():
    prediction = Nutrients(kcal=0, protein_g=0, carbs_g=10, fat_g=0)

    report = format_report([{"carbs_g": "17.5"}, {"carbs_g": "17.6"}], [prediction] * 2)

    assert "Within 7.5 g of carbohydrate: 50.0%" in report
