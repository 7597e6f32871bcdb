<resources>
    <color name="accent">#A5A8FF</color>
    <color name="surface">#161B26</color>
</resources>
