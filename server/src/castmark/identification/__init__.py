"""Identification of a catalog release from a photo of its card or base."""

import os

# ONNX Runtime sends telemetry to Microsoft unless this is set before the library initializes.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
