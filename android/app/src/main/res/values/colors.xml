<resources>
    <color name="accent">#7a6000</color>
    <color name="bootsplash_background">#ffcc00</color>
    <color name="ic_launcher_background">#ffcc00</color>
</resources>
