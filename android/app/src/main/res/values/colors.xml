<resources>
    <color name="accent">#55A8FF</color>
    <color name="background">#090A0E</color>
</resources>
