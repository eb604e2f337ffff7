<resources>
    <color name="bootsplash_background">#0A7476</color>
    <color name="primary">#0A7476</color>
    <color name="background">#EEF6F5</color>
</resources>
