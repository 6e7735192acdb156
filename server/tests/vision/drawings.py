"""Drawings that the real models recognise, since the repository holds no photographs."""

import math
import random

from PIL import Image, ImageDraw, ImageFilter

SKIN = (222, 172, 138)
HAIR = (50, 35, 25)


def draw_person(*, waist_breadth=130, arm_degrees=45):
    """A figure 800 pixels tall in a 700 by 1,000 image, facing the camera."""
    image = Image.new("RGB", (700, 1000), (228, 230, 232))
    draw = ImageDraw.Draw(image)

    def draw_limb(points, width, colour):
        draw.line(points, fill=colour, width=width, joint="curve")
        for point in points:
            draw.circle(point, width / 2, fill=colour)

    draw_limb([(350, 190), (350, 240)], 44, SKIN)
    arm_x, arm_y = math.sin(math.radians(arm_degrees)), math.cos(math.radians(arm_degrees))
    for side in (-1, 1):
        shoulder_x = 350 + side * 72
        arm = [(shoulder_x + side * arm_x * length, 262 + arm_y * length) for length in (0, 285)]
        draw_limb(arm, 38, SKIN)
        draw_limb([(350 + side * 36, 510), (350 + side * 58, 690)], 66, (40, 55, 95))
        draw_limb([(350 + side * 58, 690), (350 + side * 70, 860)], 50, (40, 55, 95))
        draw_limb([(350 + side * 70, 884), (350 + side * 96, 884)], 32, HAIR)
        half_waist = side * waist_breadth / 2
        outline = [(0, 226), (side * 86, 244), (side * 74, 320), (half_waist, 390)]
        outline += [(half_waist, 460), (side * 70, 505), (0, 505)]
        draw.polygon([(350 + x, y) for x, y in outline], fill=(170, 45, 50))

    draw.ellipse((307, 100, 393, 180), fill=HAIR)
    draw.ellipse((312, 120, 388, 214), fill=SKIN)
    for x in (334, 366):
        draw.ellipse((x - 8, 152, x + 8, 161), fill="white")
        draw.circle((x, 156), 4, fill=HAIR)
        draw.line((x - 10, 145, x + 10, 145), fill=HAIR, width=3)
    draw.line((350, 160, 345, 179, 355, 179), fill=(175, 120, 95), width=3)
    draw.ellipse((337, 189, 363, 197), fill=(170, 85, 80))
    return image.filter(ImageFilter.GaussianBlur(1))


def draw_tomatoes():
    image = Image.new("RGB", (600, 600), (50, 35, 20))
    draw = ImageDraw.Draw(image)
    generator = random.Random(2)
    for _ in range(40):
        x, y = generator.uniform(0, 600), generator.uniform(0, 600)
        for radius in range(90, 0, -2):
            brightness = 1 - 0.45 * (radius / 90) ** 4
            colour = tuple(round(channel * brightness) for channel in (235, 45, 30))
            draw.circle((x, y - (90 - radius) / 5), radius, fill=colour)
        stem = (x + generator.uniform(-50, 50), y + generator.uniform(-50, 50))
        draw.circle(stem, 6, fill=(90, 95, 30))
    return image
