"""Word lists for title matching. The words are in the canonical form of `split_words`."""

from castmark.catalog.colors import FAMILY_BY_COLOR_WORD, FAMILY_BY_SHADE_WORD


def parse_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


# A slash joins the makes that sellers interchange, as in "Dodge Ram" and "Nissan Datsun 510".
_MAKE_GROUPS = parse_words("""
    acura/honda alfa amc/jeep/willys aston audi bentley bmw bugatti buick cadillac chevrolet/gmc
    chrysler/dodge/plymouth/ram citroen datsun/infiniti/nissan ducati ferrari fiat
    ford/lincoln/mercury/shelby hyundai jaguar kia koenigsegg lamborghini lancia lexus/scion/toyota
    lotus maserati mazda mclaren mercedes mitsubishi oldsmobile opel pagani peugeot pontiac porsche
    renault subaru tesla volkswagen volvo
""")
GROUP_BY_MAKE = {make: group for group in _MAKE_GROUPS for make in group.split("/")}
MAKE_WORDS = frozenset(GROUP_BY_MAKE)

# The models that sellers name without a make. A slash joins the names that one car can have.
_MODEL_GROUPS = parse_words("""
    240z/300zx/350z/370z/fairlady 911/930/934/935/964/993/carrera ae86/corolla aventador
    barracuda/cuda batcopter batmobile beetle/bug/kafer belair/nomad blazer boxster bronco camaro
    cayman celica/supra challenger charger chevelle/malibu chiron civic/crx corvette countach
    cybertruck diablo escort f40 f50 firebird focus gallardo golf huracan impala impreza/wrx integra
    lancer miata mustang nova nsx panamera rx7 s2000 silverado silvia/180sx/240sx skyline/gtr tacoma
    taycan testarossa thunderbird torino tundra veyron viper
""")
GROUP_BY_MODEL = {model: group for group in _MODEL_GROUPS for model in group.split("/")}

BRAND_WORDS = parse_words("hotwheels hw redline rlc sth th")

STORE_WORDS = parse_words("dollar gamestop kmart kroger target toysrus walgreens walmart")

# Words that sellers add to, or omit from, the name of a series.
SERIES_STOP_WORDS = parse_words("""
    a and annual assortment by collection exclusive for hotwheels hw in mainline mix n of on premium
    release series sth th the themed unknown with
""")

# Words that describe any listing, so they identify neither a casting nor a series on their own.
GENERIC_WORDS = (
    parse_words("""
        all american anniversary auto base basic beautiful best blister body box brand buy car card
        carded cars case cast casting chase classic clean collectible collector collectors color
        combined condition coupe custom cute dark dc die diecast drag edition excellent factory fast
        find first flame flames free from general gift good great hard hong hot htf interior
        international japan jdm kids kong light limited line logo long loose made malaysia matte
        mattel metal metallic mint moc model muscle near new nice nip nm no not offer old only open
        original pack package paint pearl photos pickup pictures plastic protector race racer racing
        rare read real realriders redline regular rod sale scale sealed sedan see seller set ship
        shipping ships short special spectraflame sport sports standard stock store stripes super
        supercar suv thailand tires to top toy toys truck ultra unopened us usa used variant
        variation vehicle version very vhtf vintage wheel wheels wing world year
    """)
    | SERIES_STOP_WORDS
    | STORE_WORDS
    | FAMILY_BY_COLOR_WORD.keys()
    | FAMILY_BY_SHADE_WORD.keys()
)

# Sellers add these to a casting name, and omit them from it, freely.
MINOR_WORDS = GENERIC_WORDS | MAKE_WORDS

# These distinguish one casting from another, but are no second car beside a casting name.
DESCRIPTIVE_WORDS = parse_words("""
    1 4x4 ambulance bug buggy bus concept convertible dragster fastback fire formula funny gasser
    hemi lowrider motorcycle nismo panel police rally rescue roadster stingray taxi tow tuner turbo
    van wagon
""")

TRIM_COLOR_WORDS = parse_words("black chrome gold silver white")

# A color before one of these words is not the color of the body.
COLORED_PART_WORDS = parse_words("""
    accents base card cards chassis circle decals edition engine fenders flame flames glass graphics
    hood hubs int interior label lettering letters logo realriders rim rims roof seat seats spoke
    spokes stripe stripes tampo tampos tint tires top trim wall walls wheel wheels window windows
    windshield wing
""")
