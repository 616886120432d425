<!--
    A transfer to a new phone copies the database only. Secure storage is encrypted with a key that
    stays in the old phone's keystore, so a copy of it would be unreadable.
-->
<data-extraction-rules>
    <device-transfer>
        <include domain="file" path="castmark.db" />
        <include domain="file" path="castmark.db-journal" />
        <include domain="file" path="castmark.db-wal" />
    </device-transfer>
</data-extraction-rules>
