"""Illustrations that stand in for photos. Coordinates refer to a square of `CANVAS_SIZE` pixels."""

import math
import random
from io import BytesIO
from itertools import pairwise

from PIL import Image, ImageDraw, ImageOps

CANVAS_SIZE = 2000
INK = "#1D1633"
SUNSET = ("#40308F", "#F2647B", "#FFD166")
DAYLIGHT = ("#1668D9", "#62B6F7", "#DDF3FF")
NIGHT = ("#080C2B", "#1E2A6E", "#7A55B5")

Point = tuple[float, float]


def create_canvas(top: str, middle: str, bottom: str) -> Image.Image:
    gradient = Image.linear_gradient("L").resize((CANVAS_SIZE, CANVAS_SIZE))
    return ImageOps.colorize(gradient, black=top, white=bottom, mid=middle)


def encode_picture(image: Image.Image) -> BytesIO:
    """Halving the size smooths the edges, which `ImageDraw` does not anti-alias."""
    buffer = BytesIO()
    image.reduce(2).save(buffer, "JPEG", quality=95)
    return buffer


def paste_ball(image: Image.Image, center: tuple[int, int], radius: int) -> None:
    ball = Image.new("RGB", (1000, 1000), "#D95F12")
    draw = ImageDraw.Draw(ball)
    draw.circle((450, 420), 490, fill="#F9892B")
    draw.line([(500, 0), (500, 1000)], fill=INK, width=22)
    draw.line([(0, 500), (1000, 500)], fill=INK, width=22)
    for x in (-180, 1180):
        draw.circle((x, 500), 480, outline=INK, width=22)
    mask = Image.new("L", (2 * radius, 2 * radius))
    ImageDraw.Draw(mask).circle((radius, radius), radius - 2, fill=255)
    image.paste(ball.rotate(24).resize(mask.size), (center[0] - radius, center[1] - radius), mask)


def draw_skyline(draw: ImageDraw.ImageDraw) -> None:
    generator = random.Random(7)
    for left in range(-40, CANVAS_SIZE, 190):
        top = generator.randint(1520, 1800)
        draw.rectangle((left, top, left + 180, CANVAS_SIZE), fill=INK)
        for y in range(top + 50, CANVAS_SIZE, 80):
            x = left + generator.choice((30, 80, 130))
            draw.rectangle((x, y, x + 22, y + 32), fill="#FFD166")


def draw_hoop(sky: tuple[str, str, str], ball_center: tuple[int, int]) -> Image.Image:
    image = create_canvas(*sky)
    draw = ImageDraw.Draw(image)
    draw.circle((470, 1560), 330, fill="#FFF1C2")
    draw_skyline(draw)
    draw.rectangle((1300, 900, 1360, CANVAS_SIZE), fill=INK)
    draw.rounded_rectangle((900, 380, 1760, 980), 50, fill="#FFF8F0", outline=INK, width=22)
    draw.rectangle((1170, 620, 1490, 870), outline="#E8452C", width=22)
    top_knots = [(1140 + index * 76, 880) for index in range(6)]
    bottom_knots = [(1220 + index * 44, 1260) for index in range(6)]
    for index in range(4):
        draw.line([top_knots[index], bottom_knots[index + 2]], fill="#D9D4E8", width=10)
        draw.line([top_knots[index + 2], bottom_knots[index]], fill="#D9D4E8", width=10)
    for index in (0, 5):
        draw.line([top_knots[index], bottom_knots[index]], fill="#D9D4E8", width=10)
    draw.rounded_rectangle((1110, 850, 1550, 895), 22, fill="#E8452C")
    paste_ball(image, ball_center, 160)
    return image


def draw_court(floor_color: str, key_color: str, ball_radius: int) -> Image.Image:
    image = Image.new("RGB", (3000, 3000), floor_color)
    draw = ImageDraw.Draw(image)
    draw.circle((1500, 1450), 420, fill="#FFCC00", outline="white", width=26)
    draw.rectangle((1080, 0, 1920, 1450), fill=key_color, outline="white", width=26)
    draw.circle((1500, 850), 1400, outline="white", width=26)
    image = image.rotate(-24).crop((500, 500, 2500, 2500))
    ImageDraw.Draw(image, "RGBA").circle((1380, 1330), ball_radius, fill=(0, 0, 0, 70))
    paste_ball(image, (1300, 1240), ball_radius)
    return image


def draw_person(draw: ImageDraw.ImageDraw, head: Point, radius: float, style_index: int) -> None:
    skin, hair, shirt = [
        ("#F4C49C", "#8A3B1C", "#1456D9"),
        ("#A8693F", INK, "#FFCC00"),
        ("#EDB48A", "#D9A441", "#E8452C"),
    ][style_index]

    def get_box(left: float, top: float, right: float, bottom: float) -> list[Point]:
        corners = [(left, top), (right, bottom)]
        return [(head[0] + x * radius, head[1] + y * radius) for x, y in corners]

    hair_length = 1.5 if style_index == 0 else 0.4
    draw.rounded_rectangle(get_box(-1.12, -1.25, 1.12, hair_length), radius * 0.8, fill=hair)
    draw.rounded_rectangle(get_box(-1.5, 1.2, 1.5, 9), radius, fill=shirt)
    draw.ellipse(get_box(-0.38, 0.5, 0.38, 1.6), fill=skin)
    draw.ellipse(get_box(-0.92, -0.85, 0.92, 1.1), fill=skin)
    draw.chord(get_box(-1, -1.15, 1, 0.3), 170, 345, fill=hair)
    for x in (-0.36, 0.36):
        draw.ellipse(get_box(x - 0.08, 0, x + 0.08, 0.2), fill=INK)
    draw.chord(get_box(-0.36, 0.2, 0.36, 0.8), 0, 180, fill="white")


def draw_team() -> Image.Image:
    image = create_canvas("#0C7A6B", "#57C9A0", "#E9F7B5")
    draw = ImageDraw.Draw(image)
    lamps = [(x, 380 - ((x - 1000) / 62) ** 2) for x in range(-100, 2200, 200)]
    draw.line(lamps, fill=INK, width=8)
    for x, y in lamps:
        draw.circle((x, y + 34), 34, fill="#FFF1C2")
    for head, style_index in [((420, 1010), 2), ((1580, 980), 1), ((1000, 1080), 0)]:
        draw_person(draw, head, 230, style_index)
    paste_ball(image, (1330, 1760), 220)
    return image


def draw_portrait(background_color: str, style_index: int) -> Image.Image:
    image = Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), background_color)
    draw_person(ImageDraw.Draw(image), (1000, 950), 520, style_index)
    return image


def draw_pizza() -> Image.Image:
    image = Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), "#FFF4E4")
    draw = ImageDraw.Draw(image, "RGBA")
    for offset in range(0, CANVAS_SIZE, 320):
        draw.rectangle((offset, 0, offset + 160, CANVAS_SIZE), fill=(214, 48, 49, 120))
        draw.rectangle((0, offset, CANVAS_SIZE, offset + 160), fill=(214, 48, 49, 120))
    for radius, color in [(860, "white"), (760, "#DE9B4B"), (670, "#D8402A"), (630, "#FFD470")]:
        draw.circle((1000, 1000), radius, fill=color)

    def get_point(degrees: float, distance: float) -> Point:
        angle = math.radians(degrees)
        return 1000 + distance * math.cos(angle), 1000 + distance * math.sin(angle)

    for start, end in pairwise(range(10, 371, 60)):
        draw.line([(1000, 1000), get_point(start, 755)], fill="#C9812F", width=10)
        draw.circle(get_point(start + 20, 500), 80, fill="#C5301F")
        draw.circle(get_point(start + 32, 260), 70, fill="#C5301F")
        draw.circle(get_point(end - 14, 480), 38, fill="#3E9B4F")
    draw.pieslice((230, 230, 1770, 1770), 310, 10, fill="white")
    return image
