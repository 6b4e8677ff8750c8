"""Builds the primitives of SVG filters."""


def build_noise(frequency: str, octave_count: int, seed: int = 1) -> str:
    return (
        f'<feTurbulence type="fractalNoise" baseFrequency="{frequency}" '
        f'numOctaves="{octave_count}" seed="{seed}" result="noise"/>'
    )


def build_blur(deviation: float) -> str:
    return f'<feGaussianBlur stdDeviation="{deviation}"/>'


def build_displacement(frequency: str, scale: float, octave_count: int = 3) -> str:
    return build_noise(frequency, octave_count) + (
        f'<feDisplacementMap in="SourceGraphic" in2="noise" scale="{scale}" '
        'xChannelSelector="R" yChannelSelector="G"/>'
    )


def build_drop_shadow(offset: float, deviation: float, opacity: float = 0.3) -> str:
    return (
        f'<feDropShadow dx="{offset}" dy="{offset * 0.8}" stdDeviation="{deviation}" '
        f'flood-color="#10284a" flood-opacity="{opacity}"/>'
    )


def build_noise_mask(frequency: str, gain: float, threshold: float, seed: int) -> str:
    """Keep the source only where the noise (0..1) exceeds `threshold`."""
    return build_noise(frequency, 4, seed) + (
        f'<feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 {gain} {-gain * threshold}"/>'
        '<feComposite in="SourceGraphic" operator="in"/>'
    )


def build_relief(frequency: str, strength: float, seed: int) -> str:
    """Shade the source as a rough surface that is lit from the upper left."""
    # An emboss, because Chromium flattens feDiffuseLighting under a mirroring transform.
    return build_noise(frequency, 4, seed) + (
        '<feOffset dx="3" dy="2"/>'
        '<feComposite in2="noise" operator="arithmetic" k2="-4.6" k3="4.6" k4="0.66"/>'
        '<feColorMatrix values="0 0 0 1 0 0 0 0 1 0 0 0 0 1 0 0 0 0 0 1"/>'
        f'<feComposite in2="SourceGraphic" operator="arithmetic" k1="{strength * 1.5}" '
        f'k3="{1 - strength}"/>'
    )
