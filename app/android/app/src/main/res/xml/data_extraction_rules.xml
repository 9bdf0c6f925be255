<!-- From Android 12, allowBackup does not stop a device transfer, which would copy the push token and
     session tokens that the new device's keystore cannot decrypt. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
