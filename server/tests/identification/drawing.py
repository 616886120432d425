"""Cards and bases drawn with Pillow."""

from io import BytesIO

from PIL import Image, ImageDraw


def draw_card_back(toy_number="HKG87"):
    image = Image.new("RGB", (800, 1200), "white")
    draw = ImageDraw.Draw(image)
    draw.text((90, 50), f"{toy_number}-N9C0", "black", font_size=26)
    draw.text((180, 170), "'82 TOYOTA SUPRA", "black", font_size=48)
    for y in range(700, 1000, 40):
        draw.text(
            (60, y), "Keep this card for future reference. Colors vary.", "black", font_size=26
        )
    draw.text((560, 1100), "Asst. L2593", "black", font_size=26)
    return image


def draw_card_front(brand="HOT WHEELS", car_color="red"):
    image = Image.new("RGB", (800, 1200), "white")
    draw = ImageDraw.Draw(image)
    draw.text((620, 70), "167/250", "black", font_size=30)
    draw.text((400, 220), brand, "red", font_size=96, anchor="mm")
    draw.rounded_rectangle((150, 860, 650, 1020), 40, car_color)
    draw.text((400, 1090), "'82 TOYOTA SUPRA", "black", font_size=40, anchor="mm")
    return image


def draw_base():
    """Draw letters in the color of the base, visible only by their highlight and shadow."""
    image = Image.new("RGB", (1400, 700), (200, 190, 170))
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((80, 110, 1320, 590), 60, (70, 70, 70))
    for y, text in [(200, "FYB54"), (310, "2018 MATTEL"), (420, "MADE IN MALAYSIA")]:
        for offset, level in [(-2, 125), (2, 35), (0, 85)]:
            draw.text((420 + offset, y + offset), text, (level,) * 3, font_size=64)
    return image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()
