<resources>
    <color name="primary">#5FD0CF</color>
    <color name="background">#0E1B1C</color>
</resources>
