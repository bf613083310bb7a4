<resources>
    <color name="accent">#ffcc00</color>
</resources>
