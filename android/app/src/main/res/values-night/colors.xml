<resources>
    <color name="page">#121212</color>
    <color name="control">#A78BFA</color>
</resources>
